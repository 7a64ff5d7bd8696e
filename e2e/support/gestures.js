/** Drags through `points`, each `[x, y]` as fractions of the size of `locator`. */
export async function dragAcross(locator, points) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  const [start, ...positions] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await mouse.move(...start);
  await mouse.down();
  for (const position of positions) await mouse.move(...position, { steps: 4 });
  await mouse.up();
}

/** Moves two fingers apart from the centre of `locator`. */
export async function pinchOut(locator) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset) =>
    [-offset, offset].map((dx, id) => ({ id, x: x + width / 2 + dx, y: y + height / 2 }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(20) });
  for (let offset = 30; offset <= 100; offset += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(offset) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
