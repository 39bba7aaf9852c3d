const { execSync } = require('node:child_process');

// Tests start dozens of server processes, and a bundle starts in a quarter of the time that the source takes.
module.exports = () => {
  execSync('npm run -s build -- server test-server', { cwd: `${__dirname}/..`, stdio: 'inherit' });
};
