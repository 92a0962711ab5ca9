export default { unreachable: "Couldn't reach the server" };
