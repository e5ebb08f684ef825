/** Runs before each SQL statement or file operation. If it throws, that call rejects instead. */
export type CallListener = (callName: string) => void;

/** These are synchronous, or by their contract in services/types.ts never reject. */
const INFALLIBLE_METHOD_NAMES = ["createTemporaryFile", "deleteTemporaryFile", "dispose", "getUri"];

export function interceptCalls<Service extends object>(service: Service, onCall: CallListener) {
  return new Proxy(service, {
    get(target, key: string) {
      const member: unknown = Reflect.get(target, key);
      if (typeof member !== "function") return member;
      if (INFALLIBLE_METHOD_NAMES.includes(key)) return member.bind(target);
      return async (...parameters: unknown[]) => {
        onCall(`${key}(${parameters.filter((parameter) => typeof parameter === "string")})`);
        return member.apply(target, parameters);
      };
    },
  });
}
