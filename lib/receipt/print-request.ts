export type PrintRequest = { kind: "receipt" | "slip"; orderId: string } | { kind: "test_page" }
