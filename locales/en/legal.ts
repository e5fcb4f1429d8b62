export const legal = {
  terms: {
    link: "Terms",
    title: "Terms of use",
    summary: "Your records are yours, with or without a subscription.",
    sections: {
      freePlan: {
        title: "The free plan",
        body: "Bakhiya is free for up to {{orderLimit}} saved orders, with the built-in measurement templates. Customers, payments and backups have no limit.",
      },
      pro: {
        title: "Bakhiya Pro",
        body: "Pro adds unlimited orders, your own measurement templates and printing. It is a monthly or yearly subscription. Printing needs a compatible Bluetooth thermal printer, which is not included.",
      },
      renewal: {
        title: "Payment and renewal",
        body: "You pay through {{store}}, at the price shown before you confirm. The subscription renews automatically at the end of each period until you cancel it.",
      },
      cancellation: {
        title: "Cancelling and refunds",
        body: "Cancel in {{store}}, or from Manage subscription in Settings, at least 24 hours before the next renewal. Pro continues until the paid period ends. Deleting the app does not cancel it. Refunds follow the rules of {{store}}, and a refunded subscription ends.",
      },
      expiry: {
        title: "When Pro ends",
        body: "Everything you have saved stays available to view, edit and back up. If Bakhiya can’t confirm a renewal, Pro keeps working for {{graceDayCount}} days after the end of the period.",
      },
      records: {
        title: "Looking after your records",
        body: "Your records are kept on this device, and the developer has no copy. If the device is lost or the app is deleted, you need an exported backup to get them back. You are responsible for the customer details that you record.",
      },
      license: {
        title: "Using the app",
        body: "Bakhiya is provided as it is, as far as the law allows. The standard terms of {{store}} also apply. Nothing here limits the rights that the law of your country gives you.",
      },
    },
  },
  privacy: {
    link: "Privacy",
    title: "Privacy policy",
    summary: "The developer collects no data about you or your customers.",
    sections: {
      storage: {
        title: "What is on this device",
        body: "Your shop details, customers, measurements, orders and payments are stored on this device. Bakhiya has no account, server, advertising or analytics of its own.",
      },
      sharing: {
        title: "What you choose to share",
        body: "Bakhiya passes records on only when you export a backup, share or print a receipt, or call or message a customer. A backup file is not encrypted, so keep it somewhere you trust. Your device’s own backup may also include the app’s files.",
      },
      purchases: {
        title: "Purchases",
        body: "Bakhiya contacts {{store}} for prices, purchases and the state of your subscription. The store handles payment and its own diagnostic data under its own privacy policy. Bakhiya never sees your card details and sends the store none of your records.",
      },
      permissions: {
        title: "Permissions",
        body: "Bluetooth is used to find your printer and print. Some devices ask for location permission to search for printers, but Bakhiya never reads your location. Photos open only when you choose a logo.",
      },
      deletion: {
        title: "Deleting your data",
        body: "You can delete orders, customers and measurements in the app. Copies remain in the automatic snapshots on this device until newer ones replace them. Copies made before an import, a restore or a new shop stay until you delete them under Snapshots in Settings. Deleting the app removes its records and snapshots, but not the files you have exported.",
      },
    },
  },
}
