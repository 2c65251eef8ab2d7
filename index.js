import './src/native/main.ts';
