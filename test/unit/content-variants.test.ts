import { getAcceptedAnswers } from "@/scripts/content/variants";

function expandAnswer(pattern, overrides = {}) {
  return getAcceptedAnswers({
    answers: [pattern],
    also: [],
    command: "any",
    sudo: false,
    ...overrides,
  });
}

test.each([
  ["«apt-get¦apt» update", ["apt-get update", "apt update"]],
  ["du /var«¦/»", ["du /var", "du /var/"]],
  ["dd «any:if=a¦of=b»", ["dd if=a of=b", "dd of=b if=a"]],
  ["ls «opts:-l¦-a»", ["ls -la", "ls -l -a", "ls -al", "ls -a -l"]],
  [
    "head «opts:-n,--lines=5»",
    ["head -n 5", "head -n5", "head --lines=5", "head --lines 5"],
  ],
  ["cp «opts:-r¦a¦b»", ["cp -r a b", "cp a b -r"]],
  ["grep «quote?:x»", ["grep x", "grep 'x'", 'grep "x"']],
  ["a | b", ["a | b", "a|b", "a |b"]],
  ["seq 3 > f", ["seq 3 > f", "seq 3 >f"]],
  ["ls 2> f", ["ls 2> f", "ls 2>f"]],
  ["grep 'a | b' f", ["grep 'a | b' f"]],
  ["find -exec rm {} \\;", ["find -exec rm {} \\;"]],
])("%s expands to its spellings, the form to learn first", (pattern, expected) => {
  expect(expandAnswer(pattern)).toEqual(expected);
});

test("an option with a value ends its cluster", () => {
  const variants = expandAnswer("tar «opts:-c¦-f=a.tar» src");
  expect(variants).toContain("tar -cf a.tar src");
  expect(variants).not.toContain("tar -fc a.tar src");
});

test("sudo is added in front of every spelling", () => {
  expect(expandAnswer("«a¦b»", { sudo: true })).toEqual(["a", "b", "sudo a", "sudo b"]);
});

test("a term keeps its spacing", () => {
  expect(expandAnswer("a | b", { command: undefined })).toEqual(["a | b"]);
});

test.each([
  ["x «any:a¦b¦c¦d¦e¦f»", "720 variants exceed the limit of 200"],
  ["x «a¦b", "unclosed"],
  ["x a¦b", "outside a group"],
])("%s is refused", (pattern, message) => {
  expect(() => expandAnswer(pattern)).toThrow(message);
});
