export const upgrade = {
  title: "Upgrade",
  product: "Jackdaw Pro",
  pitch: "Every clip you save, on every device you own.",
  limits: {
    pins: "You have used your {{pinLimit}} free pins. Pro has no limit.",
    files: "Images and files come with Pro.",
  },
  active: "Pro is active",
  thanks: "Thank you. One purchase covers all your devices.",
  benefits: {
    history: {
      title: "Your full history",
      description:
        "Not just the latest {{clipLimit}}. Your older clips are already saved.",
    },
    files: {
      title: "Images and files",
      description: "Of any kind, up to {{megabytes}} MB each.",
    },
    pins: {
      title: "Unlimited pins",
      description: "Keep more than {{pinLimit}} clips at hand.",
    },
    finds: {
      title: "Clip Finds",
      description: "Links, addresses, codes and plans, picked out for you.",
    },
    summary: {
      title: "Weekly summary",
      description: "A private recap, on devices with on-device AI.",
    },
  },
  terms: "One-time purchase. No subscription.",
  loadingPrice: "Asking the store for the price…",
  noPrice: "The store can’t be reached, so there is no price to show.",
  buy: "Buy",
  restore: "Restore",
  done: "Done",
  declined: "Your order of Pro was not approved",
  notes: {
    pending:
      "Your purchase is pending. Pro unlocks once the store has approved it.",
    declined: "Your last order was not approved. You were not charged.",
    cancelled: "Purchase cancelled. You were not charged.",
    notBought:
      "The store could not complete the purchase. Check your connection and payment method, then try again.",
    restored: "Your purchase has been restored.",
    nothingToRestore: "This store account has no purchase to restore.",
    fromElsewhere:
      "The store did not confirm Pro for this account. It stays on for now, through a purchase made earlier or on another device.",
    notRestored:
      "The store did not answer. Check your connection, then try again.",
  },
} as const;
