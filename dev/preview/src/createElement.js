/** Creates a DOM element. String children become text nodes, so they are never parsed as HTML. */
export function createElement(tagName, properties = {}, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}
