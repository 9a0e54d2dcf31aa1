#!/usr/bin/env node
import { serve } from './serve.js';

serve({ web: true });
