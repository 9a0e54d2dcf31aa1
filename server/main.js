import { serve } from './serve.js';

serve({ web: process.argv.includes('--web') });
