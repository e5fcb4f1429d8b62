export const balances = {
  title: "بقایا رقم",
  sort: {
    largest: "بڑی رقم پہلے",
    oldest: "پرانے پہلے",
  },
  dueDaysAgo_one: "{{count}} دن سے باقی",
  dueDaysAgo_other: "{{count}} دن سے باقی",
  oldestDueDaysAgo_one: "کچھ رقم {{count}} دن سے باقی",
  oldestDueDaysAgo_other: "کچھ رقم {{count}} دن سے باقی",
  dueInDays_one: "ڈیلیوری {{count}} دن بعد",
  dueInDays_other: "ڈیلیوری {{count}} دن بعد",
  empty: {
    title: "سب حساب صاف ہے",
    message:
      "جن گاہکوں کے ذمے رقم ہوگی وہ یہاں نظر آئیں گے، تاکہ آپ کال کر سکیں یا یاد دہانی بھیج سکیں۔",
    action: "آرڈر دیکھیں",
  },
}
