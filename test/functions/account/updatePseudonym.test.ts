import { startTestServer } from "@/test/support/testServer";

it("stores the trimmed pseudonym", async () => {
  const server = await startTestServer();
  const user = await server.createUser("free");

  await user.call("updatePseudonym", { pseudonym: " Hélène du Doubs " });

  expect(await user.call("getAccount", null)).toMatchObject({ pseudonym: "Hélène du Doubs" });
});

it("ignores premium fields in the input", async () => {
  const server = await startTestServer();
  const user = await server.createUser("free");
  const input = { pseudonym: "Hélène", isPremium: true, premiumUntil: Date.UTC(2099, 0) };

  await user.call("updatePseudonym", input);

  expect(await user.call("getAccount", null)).toMatchObject({
    isPremium: false,
    premiumUntil: null,
  });
});
