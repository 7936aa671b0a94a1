// Stands in for dist/table-reader.js in tests. See scripts/child-programs.js.
require('../../../.cache/children/table-reader.js');
