import { expect } from '@playwright/test'
import axe from 'axe-core'

const TARGETS = 'input, textarea, select, [role=button], [role=link], [role=radio], [role=switch], [role=menuitem]'
const THUMB = 44

/** WCAG exempts a target inside a sentence, such as a linked figure. */
function smallTargets(page) {
  return page
    .locator(TARGETS)
    .filter({ visible: true })
    .evaluateAll(
      (targets, least) =>
        targets
          .filter(target => !getComputedStyle(target).display.startsWith('inline'))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(target => target.ariaLabel ?? target.textContent),
      THUMB,
    )
}

/** Once `sign` shows that the screen has loaded, runs every axe rule on it, checks contrast in both themes, and measures its targets. */
export async function audit(page, screen, sign) {
  await expect(sign).toBeVisible()
  // Once for each page, since loading axe costs more than a run.
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source)
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme })
    await expect(page.locator('[role=main]').filter({ visible: true }).last()).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(20, 20, 20)' : 'rgb(255, 255, 255)',
    )
    const violations = await page.evaluate(options => globalThis.axe.run(options).then(results => results.violations), {
      resultTypes: ['violations'],
      ...(colorScheme === 'dark' && { runOnly: ['color-contrast'] }),
    })
    const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')
    expect
      .soft(
        grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        `${screen}, ${colorScheme}`,
      )
      .toEqual([])
  }
  expect.soft(await smallTargets(page), `${screen}, targets under ${THUMB} points`).toEqual([])
}
