// The built server has React's production build. The other takes a stack trace for each element.
process.env.NODE_ENV = 'production';
