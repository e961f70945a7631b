// Reloads the page after an edit. It stays outside the bundle, so it outlives a compile error.
const bundleUrl = document.querySelector('script[src*=".bundle"]').src;
const socket = new WebSocket(`ws://${location.host}/hot`);

socket.addEventListener('open', () => {
  socket.send(JSON.stringify({ type: 'register-entrypoints', entryPoints: [bundleUrl] }));
});

socket.addEventListener('message', event => {
  const { type, body } = JSON.parse(event.data);
  if (type === 'error') console.error(body.message);
  if (type === 'update' && !body.isInitialUpdate) {
    const changes = [...body.added, ...body.modified, ...body.deleted];
    if (changes.length > 0) location.reload();
  }
});
