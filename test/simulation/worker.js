import { parentPort, workerData } from 'node:worker_threads';
import { createFakeBackend } from '../support/fakeBackend.js';
import { createRealBackend } from '../support/realBackend.js';
import { runSimulation } from './runSimulation.js';

const createBackend = workerData.usesRealServer ? createRealBackend : createFakeBackend;
parentPort.postMessage(await runSimulation({ ...workerData, createBackend }));
