export const markdown = {
  toolbar: 'Formatting',
  bold: 'Bold',
  boldMark: 'B',
  italic: 'Italic',
  italicMark: 'I',
  heading: 'Heading',
  headingMark: 'H',
  bullets: 'Bulleted list',
  link: 'Link',
  preview: 'Show formatted',
  write: 'Back to writing',
  nothingToPreview: 'Nothing is written yet.',
} as const;
