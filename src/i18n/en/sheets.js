export default { errors: {} };
