import { z } from 'zod';

// The web version's security policy forbids `new Function`, which Zod tries as it builds its first schema.
z.config({ jitless: true });
