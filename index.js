// Not a named import: Metro would defer that until its first use, which never comes in a launch without a window.
import './src/main';
