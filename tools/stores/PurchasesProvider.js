const PurchasesProvider = ({children}) => children;

export default PurchasesProvider;
