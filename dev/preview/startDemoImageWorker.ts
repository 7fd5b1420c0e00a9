// Starts the service worker that answers requests for demo pictures.

const START_TIMEOUT_MS = 5000;

async function waitForControl(workers: ServiceWorkerContainer): Promise<void> {
  await workers.register('/demoImageWorker.js');
  if (!workers.controller) {
    // Neither the first load nor a forced reload starts under the worker.
    const { active } = await workers.ready;
    await new Promise(resolve => {
      workers.addEventListener('controllerchange', resolve);
      active?.postMessage('claim');
    });
  }
}

/** Where a browser disallows workers, the preview starts without pictures. */
export async function startDemoImageWorker(): Promise<void> {
  await Promise.race([
    waitForControl(navigator.serviceWorker).catch(error =>
      console.warn('The demo image worker did not start:', error)
    ),
    new Promise(resolve => setTimeout(resolve, START_TIMEOUT_MS)),
  ]);
}
