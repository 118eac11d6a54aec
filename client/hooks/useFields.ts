import { useState } from 'react';
import { shallowEqual } from 'react-redux';

export interface Fields<Values> {
  values: Values;
  initial: Values;
  dirty: boolean;
  /** The change handler of one field. */
  setter<Name extends keyof Values>(name: Name): (value: Values[Name]) => void;
}

/** What is typed in a form, and whether it differs from what the form opened with. */
export function useFields<Values extends object>(opening: Values): Fields<Values> {
  const [initial] = useState(opening);
  const [values, setValues] = useState(opening);
  return {
    values,
    initial,
    dirty: !shallowEqual(values, initial),
    setter: (name) => (value) => setValues((current) => ({ ...current, [name]: value })),
  };
}
