export const profile = {
  shopName: "Shop name",
  address: "Address (optional)",
  phone: "Phone (optional)",
  logo: "Logo (optional)",
  shopLogo: "Shop logo",
  addLogo: "Add logo",
  replaceLogo: "Replace logo",
  removeLogo: "Remove",
  logoUnreadable: "That picture could not be opened. Choose another.",
}
