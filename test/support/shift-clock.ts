import { systemClock } from '@wontak/api/clock';

// Loaded ahead of the production entry, so that its process keeps a test stack's date.
systemClock.now = () => new Date(Date.now() + Number(process.env.CLOCK_OFFSET_MS));
