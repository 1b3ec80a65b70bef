export const finds = {
  type: {
    link: "Link",
    address: "Address",
    code: "Code",
    date: "Date",
    plan: "Plan",
  },
} as const;
