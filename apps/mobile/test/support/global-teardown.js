module.exports = () => globalThis.tearDownRun();
