export const insights = {
  title: "Insights",
  today: "Today",
  week: "This week",
  words_one: "word",
  words_other: "words",
  wordsPerMinute: "words per minute",
  swiped: "typed by swipe",
  none: "–",
  figure: "{{value}} {{unit}}",
  days: {
    title: "Words by day",
    bar_one: "{{day}}: {{count}} word",
    bar_other: "{{day}}: {{count}} words",
  },
  rhythm: {
    title: "Typing rhythm",
    range: "{{from}}–{{to}} ms",
    usual: "Most often {{range}} between keys",
    unknown: "The time between your keys shows here.",
    bar: "{{range}}: {{share}}",
    milliseconds: "{{count}} ms",
    seconds: "{{count}} s",
  },
  summary: {
    title: "Weekly summary",
    period: "{{from}} to {{to}} · Written on this device",
    noClips: "No text clips from last week",
    schedule:
      "Each Monday, this device sums up what you saved the week before.",
  },
  empty: {
    title: "No typing yet this week",
    message: "Type with the Jackdaw keyboard, and your figures appear here.",
  },
  noAccess: {
    title: "Insights need Full Access",
    message:
      "Without it, the keyboard cannot pass its counts to the app. They appear once it is on.",
  },
  failed: "Your insights could not be loaded",
  privacy: "Jackdaw counts how you type, never what you type.",
} as const;
