import {useImperativeHandle, useRef, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import PhotoPage from './PhotoPage';

/** Swipes through `photos`. `ref` offers `scrollToIndex(index)`; other props go to each page. */
const PhotoPager = ({
  photos,
  index,
  rendition,
  onIndexChange,
  onEndReached,
  ref,
  ...pageProps
}) => {
  const listRef = useRef(null);
  const [size, setSize] = useState(null);
  const [zoomedId, setZoomedId] = useState(null);

  useImperativeHandle(ref, () => ({
    scrollToIndex: nextIndex => {
      listRef.current.scrollToIndex({index: nextIndex, animated: false});
      onIndexChange(nextIndex);
    },
  }));

  const handleLayout = ({nativeEvent: {layout}}) => {
    if (layout.width !== size?.width) {
      setZoomedId(null);
    }
    setSize({width: layout.width, height: layout.height});
  };

  const handleZoomChange = (photoId, isZoomed) =>
    setZoomedId(id => {
      if (isZoomed) {
        return photoId;
      }
      return id === photoId ? null : id;
    });

  return (
    <View testID="photo-pager" style={styles.pager} onLayout={handleLayout}>
      {size?.width > 0 && (
        <FlatList
          // A rotation remounts the list, which opens at the current photo.
          key={size.width}
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEnabled={zoomedId !== photos[index].id}
          data={photos}
          keyExtractor={photo => photo.id}
          initialScrollIndex={index}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, itemIndex) => ({
            index: itemIndex,
            length: size.width,
            offset: size.width * itemIndex,
          })}
          onScroll={({nativeEvent: {contentOffset}}) =>
            onIndexChange(Math.max(0, Math.round(contentOffset.x / size.width)))
          }
          onEndReached={onEndReached}
          onEndReachedThreshold={5}
          renderItem={({item, index: itemIndex}) => (
            <PhotoPage
              photo={item}
              size={size}
              rendition={itemIndex === index ? rendition : 'graded'}
              {...pageProps}
              onZoomChange={isZoomed => handleZoomChange(item.id, isZoomed)}
            />
          )}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pager: {flex: 1},
});

export default PhotoPager;
