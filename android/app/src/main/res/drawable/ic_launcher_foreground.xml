<!-- The mark, with its mountains carried on past whatever shape the launcher cuts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path android:fillColor="@color/brand_sun" android:pathData="M21.5,12a4.5,4.5 0,1 0,9 0a4.5,4.5 0,1 0,-9 0z" />
        <path android:fillColor="@color/brand_leaf" android:pathData="M66,44L37,15 26,27q-3,3 3,5 13,6 3,16L14,66H66z" />
        <path android:fillColor="@color/brand_green" android:pathData="M-18,44.4L13,11l12,15q-9,4 -1,8 7,5 -12,14L-18,62z" />
    </group>
</vector>
