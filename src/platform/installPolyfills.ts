// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';

import './installTextDecoder';
