export default [{ name: 'Home', path: '', load: () => import('../../screens/Home/HomeScreen') }];
