import { codeSignInSchema } from "@/domain/account/credentials";

const INPUT = { email: "anne@example.test", code: "012345", newPassword: null };

it("reads input with capitals and spaces as clean input", () => {
  const typedInput = { email: " Anne@Example.TEST ", code: " 012 345\n" };

  expect(codeSignInSchema.validateSync(typedInput)).toEqual(INPUT);
});

it("keeps the spaces of a password", () => {
  const { newPassword } = codeSignInSchema.validateSync({ ...INPUT, newPassword: " two words " });

  expect(newPassword).toBe(" two words ");
});

it.each([
  ["an address without a top-level domain", { email: "anne@orange" }],
  ["a list of addresses", { email: "anne@example.test,paul@example.test" }],
  ["an address followed by a header", { email: "anne@example.test\r\nBcc: paul@example.test" }],
  ["an address of 255 characters", { email: `${"a".repeat(242)}@example.test` }],
  ["a code of five digits", { code: "12345" }],
  ["a code with a letter", { code: "12345a" }],
  ["an empty password", { newPassword: "" }],
  ["a password of 7 characters", { newPassword: "a".repeat(7) }],
  ["a password of 129 characters", { newPassword: "a".repeat(129) }],
])("rejects %s", (_description, overrides) => {
  expect(codeSignInSchema.isValidSync({ ...INPUT, ...overrides })).toBe(false);
});
