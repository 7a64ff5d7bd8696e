import { createElement } from '../src/createElement.js';

function createToggle({ name, label, hint }, onChange) {
  const input = createElement('input', { type: 'checkbox', role: 'switch', ariaLabel: label });
  input.addEventListener('change', () => onChange({ [name]: input.checked }));
  const text = createElement('span', {}, [label, createElement('small', {}, [hint])]);
  return {
    element: createElement('label', { className: 'field' }, [text, input]),
    showValues: (values) => Object.assign(input, { checked: values[name] }),
  };
}

function createSegments({ name, label, options }, onChange) {
  const segments = options.map(([value, optionLabel]) => {
    const input = createElement('input', { type: 'radio', name, onchange: () => onChange({ [name]: value }) });
    return { value, input, element: createElement('label', {}, [input, optionLabel]) };
  });
  const groupProperties = { className: 'segments', role: 'radiogroup', ariaLabel: label };
  const group = createElement(
    'div',
    groupProperties,
    segments.map(({ element }) => element),
  );
  return {
    element: createElement('div', { className: 'field' }, [createElement('span', {}, [label]), group]),
    showValues(values) {
      for (const { value, input } of segments) input.checked = value === values[name];
    },
  };
}

/**
 * Appends one control per field to `form`: segments for a field with `options` ([value, label] pairs), else a toggle.
 * @returns a function that shows the given values in the controls
 */
export function renderFields(form, fields, onChange) {
  const controls = fields.map((field) => (field.options ? createSegments : createToggle)(field, onChange));
  form.append(...controls.map(({ element }) => element));
  return (values) => controls.forEach(({ showValues }) => showValues(values));
}
