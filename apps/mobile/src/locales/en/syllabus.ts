export const syllabus = {
  kinds: { homework: 'Homework', exam: 'Exam', survey: 'Survey' },
  due: 'due {{date}}',
  closes: 'closes {{date}}',
  opens: 'opens {{date}}',
  afterLastSession: 'opens after the last session',
  from: 'From {{date}}',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
} as const;
