const Review = () => null;

export default Review;
