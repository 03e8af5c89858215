import { suggestEmailCorrection } from "../../src/domain/emailSuggestions";

test.each([
  ["gamil.com", "gmail.com"],
  ["gmil.com", "gmail.com"],
  ["fmail.com", "gmail.com"],
  ["gmail.con", "gmail.com"],
  ["gmail.co", "gmail.com"],
  ["gmail.com.com", "gmail.com"],
  ["gmail.co.uk", "gmail.com"],
  ["gmial.cmo", "gmail.com"],
  ["hotmil.com", "hotmail.com"],
  ["hotmial.co.uk", "hotmail.co.uk"],
  ["icluod.com", "icloud.com"],
  ["yahooo.com", "yahoo.com"],
  ["outlok.com", "outlook.com"],
  ["aol.con", "aol.com"],
  ["comcast.ent", "comcast.net"],
  ["ymail.con", "ymail.com"],
  ["mail.example.ogr", "mail.example.org"],
])("corrects %s to %s", (typedDomain, expectedDomain) => {
  expect(suggestEmailCorrection(`guest@${typedDomain}`)).toBe(`guest@${expectedDomain}`);
});

test.each([
  "gmail.com",
  "ymail.com",
  "mail.com",
  "me.com",
  "email.com",
  "ge.com",
  "ibm.com",
  "aon.com",
  "cloud.com",
  "xmail.net",
  "foxmail.com",
  "hotmart.com",
  "studio.art",
  "studio.co",
  "clinic.vet",
  "yahoo.ca",
  "yahoo.com.mx",
  "hotmail.co.uk",
  "outlook.de",
  "verizon.com",
  "gmail.example.com",
])("suggests nothing for %s", (domain) => {
  expect(suggestEmailCorrection(`guest@${domain}`)).toBeNull();
});
