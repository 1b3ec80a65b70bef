import { sources } from "./sources";
import { allOf } from "./syntax";

const EXPO_KINDS = {
  Function: "call",
  AsyncFunction: "async",
  Constant: "value",
  Property: "value",
  Events: "event",
};

export const stringsIn = (node) =>
  [...node.text().matchAll(/"(\w+)"/g)].map(([, text]) => text);

const childrenOf = (node, kind) =>
  node.children().filter((child) => child.is(kind));

const isPromise = (parameter) =>
  /: (@escaping )?(Promise|Resolve|Reject)$/.test(parameter.text());

/** Swift keeps a trailing closure inside the call. Kotlin puts it beside the call. */
const closureParameters = {
  ios: (call) =>
    childrenOf(
      allOf(call, "lambda_literal")[0],
      "lambda_function_type",
    ).flatMap((type) => allOf(type, "lambda_parameter")),
  android: (call) =>
    childrenOf(
      allOf(call.parent(), "lambda_literal")[0],
      "lambda_parameters",
    ).flatMap((list) => childrenOf(list, "variable_declaration")),
};

export const expoMembers = (moduleName, platform) => {
  const { root } = sources[platform].find(({ root }) =>
    root.text().includes(`Name("${moduleName}")`),
  );
  const outsideViews = {
    not: {
      inside: { kind: "call_expression", regex: "^View\\(", stopBy: "end" },
    },
  };

  return allOf(root, "call_expression", outsideViews).flatMap((call) => {
    const kind = EXPO_KINDS[call.child(0).text()];
    if (!kind) return [];
    const parameters = ["call", "async"].includes(kind)
      ? closureParameters[platform](call)
      : [];
    const arity = parameters.filter(
      (parameter) => !isPromise(parameter),
    ).length;
    return stringsIn(allOf(call, "value_arguments")[0]).map((name) => ({
      name,
      kind,
      arity,
    }));
  });
};

export const keyboardSources = (platform) =>
  sources[platform]
    .filter(({ path }) => /^\w+\/keyboard\//.test(path))
    .map(({ root }) => root);

export const keyboardMethods = (platform) =>
  keyboardSources(platform)
    .flatMap((root) =>
      allOf(root, "function_declaration", {
        has: { kind: "modifiers", regex: "@objc|@ReactMethod" },
      }),
    )
    .map((method) => {
      const [list = method] = childrenOf(method, "function_value_parameters");
      return {
        name: childrenOf(method, "simple_identifier")[0].text(),
        parameters: childrenOf(list, "parameter"),
      };
    });

const keyboardEvents = (platform) =>
  keyboardSources(platform)
    .flatMap((root) => [...root.text().matchAll(/\.emit\(\s*"(\w+)"/g)])
    .map(([, name]) => ({ name, kind: "event" }));

export const keyboardMembers = (platform) => [
  ...keyboardEvents(platform),
  ...keyboardMethods(platform)
    // React Native's own type declares these two.
    .filter(({ name }) => !["addListener", "removeListeners"].includes(name))
    .map(({ name, parameters }) => ({
      name,
      kind: parameters.some(isPromise) ? "async" : "call",
      arity: parameters.filter((parameter) => !isPromise(parameter)).length,
    })),
];
