export const backup = {
  groupTitle: "Your data",
  groupNote:
    "Your records are only on this phone. Keep a backup somewhere else in case it is lost.",
  exportBackup: "Export backup",
  importBackup: "Import backup",
  neverExported: "Never",
  daysAgo_one: "{{count}} day ago",
  daysAgo_other: "{{count}} days ago",
  restore: "Restore",
  collections: {
    customers: "Customers",
    orders: "Orders",
    payments: "Payments",
    measurementSets: "Measurements",
  },
  counts: {
    customers_one: "{{total}} customer",
    customers_other: "{{total}} customers",
    orders_one: "{{total}} order",
    orders_other: "{{total}} orders",
    payments_one: "{{total}} payment",
    payments_other: "{{total}} payments",
  },
  reminder: {
    neverExported: "Your records have no backup yet",
    lastExported: "No backup since {{date}}",
    action: "Back up",
  },
  export: {
    title: "Did you save the file?",
    message: "A backup is safe once it is off this phone: in Drive, in an email or on WhatsApp.",
    confirm: "Yes, it’s saved",
    cancel: "Not yet",
    done: "Backup saved",
  },
  replace: {
    importTitle: "Import this backup?",
    restoreTitle: "Restore this snapshot?",
    importColumn: "In the file",
    restoreColumn: "Snapshot",
    currentColumn: "This phone",
    withRecords:
      "It replaces everything in {{shopName}}. Today’s records are kept as a snapshot, so you can go back.",
    withoutRecords: "It replaces the shop details and settings on this phone.",
    firstLaunch: "Your shop opens with these records.",
    unreadable:
      "It replaces the records that could not be opened. What is readable is copied first.",
    confirmReplace: "Replace my records",
    confirmImport: "Import",
  },
  progress: {
    exporting: "Preparing your backup",
    validating: "Checking every record",
    saving: "Saving your shop",
    message: "Keep Bakhiya open.",
  },
  failures: {
    too_large: {
      title: "This file is too large",
      message: "A backup is at most {{megabytes}} MB. Nothing was changed.",
    },
    not_recognized: {
      title: "Backup file not recognised",
      message:
        "It is damaged, from a newer Bakhiya, or not a backup. Look for a file named bakhiya-backup. Nothing was changed.",
    },
    read_failed: {
      title: "Could not open the file",
      message: "Download it to this phone, then choose it again. Nothing was changed.",
    },
    snapshot_damaged: {
      title: "This snapshot is damaged",
      message: "Restore another snapshot or import a backup. Nothing was changed.",
    },
    save_failed: {
      title: "Could not save",
      message: "Free some space on this phone and try again. Nothing was changed.",
    },
    share_failed: {
      title: "Could not share the file",
      message: "Free some space on this phone and try again.",
    },
  },
  chooseAnotherFile: "Choose another file",
  review: {
    title: "Your shop is restored",
    nextOrderNumber: "Next order number",
    message: "If a customer holds a receipt with this number or a higher one, raise it now.",
    keep: "Keep this number",
    raise: "Raise the number",
  },
  snapshots: {
    title: "Snapshots",
    introduction:
      "Copies that Bakhiya makes by itself. They are deleted with the app, so export a backup too.",
    rotating: "Latest three days",
    retained: "Kept until you delete them",
    storageDumps: "Records that could not be opened",
    storageDumpDescription: "For a technician to repair",
    emptyTitle: "No snapshots yet",
    emptyMessage: "Once you have a customer, Bakhiya keeps a copy here when you leave the app.",
    fileError: "Snapshots could not be updated. Free some space on this phone.",
    share: "Share the file",
    delete: "Delete",
    deleteTitle: "Delete this copy?",
    deleteMessage: "The copy from {{date}} cannot be brought back. Your shop stays as it is.",
    found: "Your shop is still on this phone",
    restoreShop: "Restore my shop",
  },
  recovery: {
    toast: "Could not read your saved records",
    title: "Your records did not open",
    message: "Nothing has been deleted. Try again, or bring your shop back from a copy.",
    snapshots: "Restore a snapshot",
    otherOptions: "Other options",
    startNewShop: "Start a new shop",
    newShopTitle: "Start a new shop?",
    newShopMessage:
      "You begin with no customers or orders. Whatever can still be read is first copied to a file, under Snapshots in Settings.",
    newShopConfirm: "Start with no records",
  },
}
