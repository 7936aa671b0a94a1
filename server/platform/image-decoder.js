// Stands in for dist/image-decoder.js in tests. See scripts/child-programs.js.
require('../../.cache/children/image-decoder.js');
