import { setTimeout as sleep } from 'node:timers/promises';

export const WINDOW = { width: 390, height: 844, scale: 1, fontScale: 1 };

const SAFE_AREA = {
  frame: { x: 0, y: 0, ...WINDOW },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const textsIn = ({ props, children }) => props.text ?? children.flatMap(textsIn);

/** Stands in for React Native's native view tree. It keeps the views and draws nothing. */
export function createStandInScreen() {
  const root = { props: {}, children: [] };
  const clone = (view, props, children) => ({
    ...view,
    props: { ...view.props, ...props },
    children,
  });

  let sendEvent;

  function createNode(tag, name, rootTag, props, target) {
    // The provider shows nothing until it hears where the safe area is.
    if (name === 'RNCSafeAreaProvider') {
      setTimeout(() => sendEvent(target, 'topInsetsChange', SAFE_AREA));
    }
    return { props: { ...props }, children: [] };
  }

  return {
    texts: () => textsIn(root),

    /** Gives up quietly, so that the test's own assertion says what went wrong. */
    async waitFor(text) {
      for (let tries = 0; tries < 200 && !textsIn(root).includes(text); tries++) await sleep(50);
    },

    viewManager: {
      registerEventHandler: (handler) => (sendEvent = handler),
      createNode,
      cloneNodeWithNewProps: (view, props) => clone(view, props, view.children),
      cloneNodeWithNewChildren: (view) => clone(view, {}, []),
      cloneNodeWithNewChildrenAndProps: (view, props) => clone(view, props, []),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (views, view) => views.push(view),
      completeRoot: (rootTag, views) => Object.assign(root, { children: views }),
    },
  };
}
