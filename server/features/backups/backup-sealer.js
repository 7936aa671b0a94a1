// Stands in for dist/backup-sealer.js in tests. See scripts/child-programs.js.
require('../../../.cache/children/backup-sealer.js');
