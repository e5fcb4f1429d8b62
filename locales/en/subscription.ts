export const subscription = {
  productName: "Bakhiya Pro",
  storeName: {
    app_store: "the App Store",
    google_play: "Google Play",
  },
  planName: {
    monthly: "Monthly",
    yearly: "Yearly",
  },
  upgrade: "Upgrade",
  renew: "Renew",
  usageMeter: "Free orders used",
  activated: "Bakhiya Pro is active",
  unreachable: "Can’t reach {{store}}. Check your connection and try again.",
  slow: "Still waiting for {{store}}. This can take a moment.",
  headline: {
    upgrade: "Room for every order",
    create_order: "Your order book is full",
    custom_template: "Measure your own way",
    print: "Hand over a printed receipt",
  },
  explanation: {
    withinLimit:
      "{{orderCount}} of {{limit}} free orders used. Your saved orders stay yours to view and edit.",
    overLimit:
      "The free plan holds {{limit}} orders. All {{orderCount}} of your saved orders stay yours to view and edit.",
    custom_template:
      "Your own templates need Pro. Built-in templates and saved measurements stay free.",
    print: "Printing needs Pro. You can still preview any receipt and share it as an image.",
  },
  benefit: {
    create_order: {
      title: "Unlimited orders",
      message: "Take every order, even in the Eid rush",
    },
    print: {
      title: "Receipts and slips",
      message: "Print in English or Urdu, with your logo",
    },
    custom_template: {
      title: "Your own templates",
      message: "Measure the way your shop measures",
    },
  },
  prices: {
    label: "Plans",
    loading: "Loading prices",
    failedTitle: "Can’t reach {{store}}",
    failedMessage: "Connect to the internet to see prices.",
    unconfirmedMessage:
      "If your subscription has renewed, Pro comes back as soon as you connect to the internet.",
    saving: "Save {{percent}}",
    period: {
      monthly: "per month",
      yearly: "per year",
    },
  },
  purchase: {
    subscribe: "Subscribe",
    subscribeFor: {
      monthly: "Subscribe for {{price}} a month",
      yearly: "Subscribe for {{price}} a year",
    },
    renewal: "Renews automatically until you cancel in {{store}}.",
    cancelled: "Purchase cancelled. You have not been charged.",
    refused: "The payment didn’t go through. Check your payment method in {{store}}.",
    pending: "Waiting for your payment. Pro starts as soon as {{store}} confirms it.",
  },
  restore: {
    action: "Restore purchases",
    shortAction: "Restore",
    notFound: "Nothing to restore. Check that {{store}} is signed in to the account that paid.",
  },
  free: {
    title: "Free plan",
    usage: "{{orderCount}} of {{limit}} orders",
    full: "Limit reached",
  },
  active: {
    periodEnd: {
      app_store: "Current period ends on {{date}}",
      google_play: "Current period ends around {{date}}",
    },
    manage: "Manage subscription",
  },
  grace: {
    daysLeft_one: "{{count}} day left",
    daysLeft_other: "{{count}} days left",
    message: "Your renewal isn’t confirmed by {{store}} yet. Connect to the internet to keep Pro.",
    check: "Check now",
    notRenewed: "No renewal found. Check your subscription in {{store}}.",
  },
  expired: {
    title: "Pro has ended",
    message:
      "You can still view and edit every order, take payments and make backups. Already renewed? Tap Restore.",
  },
  banner: {
    remaining_one: "{{count}} free order left",
    remaining_other: "{{count}} free orders left",
    full: "No free orders left",
    expired: "Pro has ended. Renew it to add new orders.",
  },
}
