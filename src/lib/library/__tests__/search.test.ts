import { seedPreset } from "../../../../tests/support/seedLibrary";
import { createTestServices } from "../../../../tests/support/testServices";
import { createLibrary } from "../library";

async function countMatches(name, query) {
  const services = createTestServices();
  await seedPreset(services, { name, assembled: "" });
  return createLibrary(services).presets.countRecords(query);
}

test.each([
  ["Café crème", "CAFE CREME"],
  ["cafe", "café"],
  ["Straße", "strasse"],
  ["Łódź", "lodz"],
  ["İstanbul", "istanbul"],
  ["ΟΔΟΣ", "οδός"],
  ["Маяк на закате", "МАЯК"],
  ["夕暮れの灯台", "灯台"],
  ["해질녘 등대", "등대"],
  ["مَنَارَة", "منارة"],
  ["Sam’s cat", "sam's"],
  ["red kite at dusk", "  dusk   red "],
  ["100% cotton", "0%"],
  ["snake_case", "e_c"],
])("finds %j by %j", async (name, query) => {
  expect(await countMatches(name, query)).toBe(1);
});

test.each([
  ["cotton", "%"],
  ["cat", "c_t"],
  ["cat", "' OR 1=1 --"],
  ["red kite", "red fox"],
  ["한", "하"],
])("does not find %j by %j", async (name, query) => {
  expect(await countMatches(name, query)).toBe(0);
});
