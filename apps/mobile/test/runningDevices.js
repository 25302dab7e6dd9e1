/** The TestDevices that the current test has created. */
const runningDevices = [];

function stopRunningDevices() {
  runningDevices.splice(0).forEach(device => device.stopApp());
}

module.exports = { runningDevices, stopRunningDevices };
