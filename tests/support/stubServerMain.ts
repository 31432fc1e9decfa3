// The child process of `setUpStubServer`. It answers each IPC message with one message.
import { startStubServer } from '../../dev/stubs/stubServer';

process.on('disconnect', () => process.exit());

startStubServer().then((server) => {
  process.on('message', ({ mode }) => {
    if (mode) server.setMode(mode);
    process.send(mode ? [] : server.requests.splice(0));
  });
  process.send(server.url);
});
