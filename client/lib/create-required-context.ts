import { type Context, createContext, use } from 'react';

/** Creates a context with no default, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  function useRequiredContext(): Value {
    const value = use(context);
    if (value === undefined) {
      throw new Error(`The ${name} context has no provider above this component.`);
    }
    return value;
  }
  return [context, useRequiredContext];
}
