"""The server side of `npm run test:faults`. The clients are in apps/mobile/test/faults."""
