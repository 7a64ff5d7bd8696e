/** TextInput props that make the return key move to the field `name` of a react-hook-form `form`. */
export function getNextFieldProps(form, name) {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) };
}
