// These functions run in the page, so each is self-contained.

/** Lists text that is clipped, leaves its bordered box or the screen, or breaks inside a word. */
export function findTextOverflows() {
  const TOLERANCE = 1.5;
  // A word that takes this share of the screen cannot be kept on one line by any layout.
  const MAX_UNBROKEN_WIDTH = innerWidth * 0.72;
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

  function isOutsideAncestor(element, textBox) {
    let isScrollable = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      const hasSideEdges = style.overflowX !== 'visible' || style.borderRightWidth !== '0px';
      const overhang = Math.max(box.left - textBox.left, textBox.right - box.right);
      if (hasSideEdges && overhang > TOLERANCE) return true;

      // Clamped text has its own "Show all" button.
      isScrollable ||= style.overflowY === 'auto' || style.webkitLineClamp !== 'none';
      const hasBottomEdge = style.overflowY === 'hidden' || style.borderBottomWidth !== '0px';
      const isBelow = element.getBoundingClientRect().bottom - box.bottom > TOLERANCE;
      if (!isScrollable && hasBottomEdge && isBelow) return true;
    }
    return false;
  }

  function isBrokenWord(node, { 0: word, index }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const parts = [...range.getClientRects()].filter(({ width }) => width > 0);
    const wordWidth = parts.reduce((sum, { width }) => sum + width, 0);
    return new Set(parts.map(({ top }) => top)).size > 1 && wordWidth < MAX_UNBROKEN_WIDTH;
  }

  const problems = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!element.checkVisibility() || element.closest('svg, select, textarea, .sr-only')) continue;

    const range = new Range();
    range.selectNode(node);
    const textBox = range.getBoundingClientRect();
    // A trailing space hangs past the end of a wrapped line, so the element's box limits it.
    const right = Math.min(textBox.right, element.getBoundingClientRect().right);
    if (isOutsideAncestor(element, { left: textBox.left, right })) {
      problems.push(`overflow: ${node.textContent.slice(0, 40)}`);
    }
    for (const match of node.textContent.matchAll(/[\p{L}\p{M}\p{N}:°′@/_.]+/gu)) {
      const isAddress = /[@/]/.test(match[0]);
      if (!isAddress && isBrokenWord(node, match)) problems.push(`broken word: ${match[0]}`);
    }
  }
  return [...new Set(problems)];
}

/** Lists controls under 44 points. A switch is left out: its whole row is the target. */
export function findSmallTargets() {
  const MIN_TARGET_SIZE = 44;
  const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const controls = root.querySelectorAll(
    'button, select, textarea, input:not([role="switch"]), [role="radio"], [role="tab"]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility())
    .map((control) => ({ control, box: control.getBoundingClientRect() }))
    .filter(({ box }) => Math.round(Math.min(box.width, box.height)) < MIN_TARGET_SIZE)
    .map(({ control, box }) => {
      const size = `${Math.round(box.width)}×${Math.round(box.height)}`;
      return `${size}: ${control.ariaLabel ?? control.textContent}`;
    });
}
