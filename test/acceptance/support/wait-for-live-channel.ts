/** Resolves once the server has accepted the page's next socket. */
export function waitForLiveChannel(page) {
  return new Promise((resolve) => {
    page.on('websocket', (socket) => socket.once('framereceived', resolve));
  });
}
