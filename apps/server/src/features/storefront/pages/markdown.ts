import type { MarkdownBlock, MarkdownInline } from '@lectern/core/rules/markdown';
import { html } from 'hono/html';
import type { Html } from './layout.ts';

export function inlineHtml(node: MarkdownInline): Html | string {
  switch (node.type) {
    case 'text':
      return node.text;
    case 'code':
      return html`<code>${node.text}</code>`;
    case 'break':
      return html`<br />`;
    case 'bold':
      return html`<strong>${node.children.map(inlineHtml)}</strong>`;
    case 'italic':
      return html`<em>${node.children.map(inlineHtml)}</em>`;
    case 'link':
      return html`<a href="${node.href}" rel="nofollow ugc">${node.children.map(inlineHtml)}</a>`;
  }
}

function blockHtml(block: MarkdownBlock): Html {
  switch (block.type) {
    case 'paragraph':
      return html`<p>${block.children.map(inlineHtml)}</p>`;
    case 'heading': {
      // The page's own headings take the first two levels.
      const words = block.children.map(inlineHtml);
      return block.level < 3 ? html`<h3>${words}</h3>` : html`<h4>${words}</h4>`;
    }
    case 'list': {
      const items = block.items.map((item) => html`<li>${item.map(blockHtml)}</li>`);
      if (block.start === null)
        return html`<ul>
          ${items}
        </ul>`;
      return html`<ol start="${block.start}">
        ${items}
      </ol>`;
    }
    case 'quote':
      return html`<blockquote>${block.children.map(blockHtml)}</blockquote>`;
    case 'codeBlock':
      // Breaks, not newlines, so that the code keeps its indentation when the page's is dropped.
      return html`<pre>${block.text.split('\n').map((line) => html`${line}<br />`)}</pre>`;
  }
}

export function markdownHtml(blocks: MarkdownBlock[]): Html {
  return html`<div class="prose" dir="auto">${blocks.map(blockHtml)}</div>`;
}
