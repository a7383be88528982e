const NAME = /\$([a-zA-Z]+)/g;

export const namesIn = (...templates): string[] => [
  ...new Set([...JSON.stringify(templates).matchAll(NAME)].map(([, name]) => name)),
];

/** A row of the table with each `$name` replaced by `await valueOf(name)`. */
export async function fillIn({ url, body }, valueOf) {
  const values = {};
  for (const name of namesIn(url, body)) values[name] = await valueOf(name);
  const filled = (_key, value) =>
    typeof value === "string" && value[0] === "$" ? values[value.slice(1)] : value;
  return {
    url: url.replace(NAME, (_match, name) => values[name]),
    body: body && JSON.parse(JSON.stringify(body), filled),
  };
}

export const hasFile = (body) => Object.values(body ?? {}).some(Buffer.isBuffer);

export function asForm(body) {
  const form = new FormData();
  for (const [name, value] of Object.entries(body)) {
    if (Buffer.isBuffer(value)) form.append(name, new Blob([value]), name);
    else form.append(name, typeof value === "string" ? value : String(JSON.stringify(value)));
  }
  return form;
}

export const operationsOf = ({ paths }) =>
  Object.fromEntries(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
    ),
  );
