/** Runs `runSteps` while the class component `Component` throws on render. */
export async function runWithRenderFault(Component, runSteps) {
  const render = jest.spyOn(Component.prototype, 'render').mockImplementation(() => {
    throw new Error('Injected render fault');
  });
  try {
    await runSteps();
    expect(render).toHaveBeenCalled();
  } finally {
    render.mockRestore();
    // React logs each error that a boundary catches.
    console.error.mockClear();
  }
}
