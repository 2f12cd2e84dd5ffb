import { registerApp } from './src/App';
import { parseProductionApiUrl } from './src/services/apiUrl';
import { createDeviceServices } from './src/services/deviceServices';

registerApp(createDeviceServices(parseProductionApiUrl(process.env.EXPO_PUBLIC_API_URL)));
