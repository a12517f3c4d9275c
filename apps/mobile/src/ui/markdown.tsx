import {
  parseMarkdown,
  type MarkdownBlock,
  type MarkdownInline,
} from '@lectern/core/rules/markdown';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text as Span, View } from 'react-native';

import { Text, useInk } from './text';
import { colors, radius, space } from './theme';

/** Formatted text that someone has written. */
export function Markdown({ text }: { text: string }): ReactNode {
  return <Blocks blocks={parseMarkdown(text)} />;
}

function Blocks({ blocks }: { blocks: MarkdownBlock[] }): ReactNode {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

function Block({ block }: { block: MarkdownBlock }): ReactNode {
  switch (block.type) {
    case 'paragraph':
      return <Text selectable>{block.children.map(drawInline)}</Text>;
    case 'heading':
      return (
        <Text selectable variant={block.level === 1 ? 'section' : 'cardTitle'} level={3}>
          {block.children.map(drawInline)}
        </Text>
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((item, index) => (
            <View key={index} role="listitem" style={styles.item}>
              <Text aria-hidden={block.start === null} tone="muted" style={styles.marker}>
                {block.start === null ? '•' : `${block.start + index}.`}
              </Text>
              <View style={styles.itemBody}>
                <Blocks blocks={item} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <Blocks blocks={block.children} />
        </View>
      );
    case 'codeBlock':
      return (
        <Text selectable style={[styles.code, styles.codeBlock]}>
          {block.text}
        </Text>
      );
  }
}

function drawInline(node: MarkdownInline, index: number): ReactNode {
  if (node.type === 'text') return node.text;
  if (node.type === 'break') return '\n';
  const content = node.type === 'code' ? node.text : node.children.map(drawInline);
  return node.type === 'link' ? (
    <Link key={index} href={node.href}>
      {content}
    </Link>
  ) : (
    <Span key={index} style={styles[node.type]}>
      {content}
    </Span>
  );
}

function Link({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const color = useInk('primary');
  const open = /^mailto:/i.test(href) ? () => Linking.openURL(href) : () => openBrowserAsync(href);
  // A real anchor on the web, which the keyboard and the context menu know.
  const target: object =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
      : { onPress: open };
  return (
    <Span role="link" {...target} style={[styles.link, { color }]}>
      {children}
    </Span>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: space.md },
  list: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.xs },
  marker: { minWidth: 18 },
  itemBody: { flex: 1 },
  quote: { paddingLeft: space.lg, borderLeftWidth: 3, borderLeftColor: colors.bar },
  bold: { fontWeight: '700' },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 14,
    backgroundColor: colors.card,
  },
  codeBlock: { padding: space.md, borderRadius: radius.inner },
});
