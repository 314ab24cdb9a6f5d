export const getElement = id => document.getElementById(id);

/** Returns a copy of the first element of the <template> with this `id`. */
export const cloneTemplate = id =>
  getElement(id).content.firstElementChild.cloneNode(true);

/** Shows the child of `container` whose data-state is `state`, and hides its siblings. */
export const showState = (container, state) => {
  for (const child of container.querySelectorAll(':scope > [data-state]')) {
    child.hidden = child.dataset.state !== state;
  }
};

/**
 * Calls `handlers[name](element)` on a click of any descendant of `container`
 * that has data-action="name".
 */
export const bindActions = (container, handlers) =>
  container.addEventListener('click', event => {
    const element = event.target.closest('[data-action]');
    handlers[element?.dataset.action]?.(element);
  });
